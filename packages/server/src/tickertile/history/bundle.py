"""The bundled history: one file that ships in this package and that the app imports."""

from pathlib import Path

from tickertile.schemas.history import History

BUNDLE_PATH = Path(__file__).parents[1] / "data" / "history.json"


def read_bundle(path: Path = BUNDLE_PATH) -> History:
    return History.model_validate_json(path.read_bytes())


def write_bundle(history: History, path: Path) -> None:
    """Write one value per line, so that a diff shows which figures changed."""
    path.write_text(history.model_dump_json(indent=1) + "\n", encoding="utf-8")
