import math
import re
from io import BytesIO

from PIL import ExifTags, Image

from tests.fuzz import values
from tests.openapi import DOCUMENT

MAX_ITEM_COUNT = 3
CORRUPTED_BYTE_COUNT = 3
ROTATED_90_DEGREES = 6


class ValueGenerator:
    """Generates values for a JSON schema. Each is invalid or extreme at `fault_rate`."""

    optional_field_rate = 0.7

    def __init__(self, random, fault_rate):
        self._random = random
        self._fault_rate = fault_rate

    def generate_value(self, schema, field_name=None):
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
        if "anyOf" in schema:
            return self.generate_value(self._random.choice(schema["anyOf"]), field_name)
        if field_name and self._random.random() < self._fault_rate:
            return self._generate_faulty_value(schema)
        return self._generate_valid_value(schema, field_name)

    def _generate_faulty_value(self, schema):
        if schema.get("format") == "binary":
            return self._corrupt_bytes(self._generate_image())
        if schema.get("format") in ("date", "date-time"):
            extreme_values = values.EXTREME_INSTANTS
        elif schema["type"] in ("integer", "number"):
            extreme_values = values.EXTREME_NUMBERS
        else:
            extreme_values = values.EXTREME_STRINGS
        return self._random.choice(extreme_values + values.MISTYPED_VALUES)

    def _generate_valid_value(self, schema, field_name):
        match schema:
            case {"const": constant}:
                return constant
            case {"enum": members}:
                return self._random.choice(members)
            case {"format": "binary"}:
                return self._generate_image()
            case {"type": "object"}:
                return self._generate_object(schema)
            case {"type": "array", "items": item_schema}:
                item_count = self._random.randint(0, MAX_ITEM_COUNT)
                return [self.generate_value(item_schema, field_name) for _ in range(item_count)]
            case {"type": "string"}:
                return self._random.choice(_list_valid_strings(schema, field_name))
            case {"type": "integer"}:
                return int(self._generate_number(schema))
            case {"type": "number"}:
                return self._generate_number(schema)
            case {"type": "boolean"}:
                return self._random.choice([True, False])
            case {"type": "null"}:
                return None
        raise NotImplementedError(f"No generator for schema {schema}.")

    def _generate_object(self, schema):
        return {
            name: self.generate_value(field_schema, name)
            for name, field_schema in schema["properties"].items()
            if name in schema.get("required", ())
            or self._random.random() < self.optional_field_rate
        }

    def _generate_number(self, schema):
        if "maximum" not in schema:
            return self._random.choice(values.UNBOUNDED_NUMBERS)
        minimum, maximum = schema.get("minimum", 0), schema["maximum"]
        if "exclusiveMinimum" in schema:
            minimum = math.nextafter(schema["exclusiveMinimum"], maximum)
        return self._random.choice([minimum, maximum, self._random.uniform(minimum, maximum)])

    def _generate_image(self):
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
        exif[ExifTags.Base.Make] = "Camera"
        image = Image.new("RGB", self._random.choice([(1, 1), (40, 30), (5000, 1)]))
        output = BytesIO()
        image.save(output, self._random.choice(["JPEG", "PNG", "WEBP"]), exif=exif)
        return output.getvalue()

    def _corrupt_bytes(self, content):
        corrupted = bytearray(content)
        for index in self._random.sample(range(len(content)), CORRUPTED_BYTE_COUNT):
            corrupted[index] = self._random.randrange(256)
        return bytes(corrupted)


class SchemaValidGenerator(ValueGenerator):
    """Generates only values that the schema allows, with few optional keys and some extremes."""

    optional_field_rate = 0.15

    def __init__(self, random):
        super().__init__(random, fault_rate=0.05)

    def _generate_faulty_value(self, schema):
        is_enum = "enum" in schema or "const" in schema
        if is_enum or schema["type"] not in values.SCHEMA_VALID_EXTREMES_BY_TYPE:
            return self._generate_valid_value(schema, field_name=None)
        return self._random.choice(values.SCHEMA_VALID_EXTREMES_BY_TYPE[schema["type"]])


def _list_valid_strings(schema, field_name):
    if "format" in schema:
        return values.VALID_STRINGS_BY_FORMAT[schema["format"]]
    if field_name in values.VALID_STRINGS_BY_FIELD:
        return values.VALID_STRINGS_BY_FIELD[field_name]
    if "pattern" in schema:
        return [
            text
            for text in values.PATTERN_CANDIDATES
            if re.search(schema["pattern"], text) and len(text) >= schema.get("minLength", 0)
        ]
    # NFKC normalization expands U+FDFA to 18 characters.
    return [*values.VALID_TEXTS, "\ufdfa" * schema.get("maxLength", 200)]
