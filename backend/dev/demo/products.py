"""Invented products in Open Food Facts' format. Their barcodes are in the in-store ranges."""

from pathlib import Path

from app.services.products.open_food_facts import parse_export
from app.services.products.product_loader import load_products

PRODUCTS_PATH = Path(__file__).with_name("products.tsv")


def load_demo_products(database_url: str) -> None:
    lines = PRODUCTS_PATH.read_text(encoding="utf-8").splitlines()
    load_products(database_url, parse_export(lines))
