from jinja2 import Environment, PackageLoader, StrictUndefined

_environment = Environment(loader=PackageLoader("app"), autoescape=True, undefined=StrictUndefined)


def render_template(name: str, **variables: object) -> str:
    """Render `app/templates/<name>` with HTML escaping."""
    return _environment.get_template(name).render(variables)
