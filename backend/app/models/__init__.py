"""Importing this package registers every table in `Base.metadata`."""

import importlib
import pkgutil

for module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
    importlib.import_module(module.name)
