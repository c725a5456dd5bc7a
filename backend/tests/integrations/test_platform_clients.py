import httpx
import pytest
from pydantic import ValidationError

from app.integrations.platform_clients import create_apple_id_client, create_purchase_verifiers
from tests.fakes.signing_keys import encode_private_key, generate_ec_key


@pytest.fixture(autouse=True)
def working_directory(tmp_path, monkeypatch):
    """A directory without the developer's .env file."""
    monkeypatch.chdir(tmp_path)
    return tmp_path


def test_no_adapter_is_created_without_credentials():
    assert create_apple_id_client(httpx.AsyncClient()) is None
    assert create_purchase_verifiers(httpx.AsyncClient()) == {}


def test_one_store_can_be_configured_without_the_other(working_directory, monkeypatch):
    (working_directory / "key.p8").write_text(encode_private_key(generate_ec_key()))
    monkeypatch.setenv("APP_STORE_PRIVATE_KEY_PATH", "key.p8")
    for name in ("ISSUER_ID", "KEY_ID", "APP_APPLE_ID"):
        monkeypatch.setenv(f"APP_STORE_{name}", "1")

    assert list(create_purchase_verifiers(httpx.AsyncClient())) == ["app_store"]


def test_incomplete_credentials_name_the_missing_setting(monkeypatch):
    monkeypatch.setenv("APPLE_SIGN_IN_TEAM_ID", "TESTTEAM01")

    with pytest.raises(ValidationError, match="private_key_path"):
        create_apple_id_client(httpx.AsyncClient())
