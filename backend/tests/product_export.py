"""Builds files in the format of Open Food Facts' export."""

DEFAULT_ROW = {
    "code": "042100005264",
    "product_name": "Peanut protein bar",
    "brands": "Trailhop,Trailhop Foods",
    "ingredients_text": "",
    "serving_quantity": "50",
    "unique_scans_n": "",
    "energy-kcal_100g": "400",
    "energy_100g": "",
    "proteins_100g": "30",
    "carbohydrates_100g": "36",
    "fat_100g": "15",
    "sugars_100g": "8",
    "fiber_100g": "",
    "sodium_100g": "0.3",
}


def build_export_lines(*rows):
    """Each of `rows` overrides cells of `DEFAULT_ROW`."""
    records = [DEFAULT_ROW, *((DEFAULT_ROW | row).values() for row in rows)]
    return ["\t".join(cells) + "\n" for cells in records]
