import json
from pathlib import Path

CONTRACT_DIRECTORY = Path(__file__).parents[2] / "contract"


def load_contract_cases(name):
    """Return cases that the app's tests check too."""
    return json.loads((CONTRACT_DIRECTORY / f"{name}.json").read_text())
