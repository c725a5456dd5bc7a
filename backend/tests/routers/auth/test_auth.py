import re

import pytest

EMAIL = "mina@example.com"


@pytest.fixture
async def code(anonymous_client, mail_sender):
    await anonymous_client.post("/auth/email", json={"email": EMAIL})
    return mail_sender.list_sign_in_codes()[EMAIL]


async def verify_code(client, code, email=EMAIL, **fields):
    return await client.post("/auth/email/verify", json={"email": email, "code": code, **fields})


async def test_mailed_code_gives_a_working_token(anonymous_client, code):
    token = (await verify_code(anonymous_client, code)).json()["token"]

    response = await anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_new_account_takes_the_device_defaults(anonymous_client, code):
    defaults = {"locale": "ko", "timezone": "Asia/Seoul", "region": "KR", "units": "metric"}

    account = (await verify_code(anonymous_client, code, **defaults)).json()["account"]

    assert account.items() >= defaults.items()


async def test_address_ignores_case_and_surrounding_spaces(anonymous_client, code):
    response = await verify_code(anonymous_client, code, email="  Mina@Example.COM ")

    assert response.json()["account"]["email"] == EMAIL


async def test_code_accepts_spaces_and_full_width_digits(anonymous_client, code):
    full_width = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await verify_code(anonymous_client, f"{full_width[:3]} {full_width[3:]}")

    assert response.status_code == 200


async def test_code_works_once(anonymous_client, code):
    await verify_code(anonymous_client, code)

    assert (await verify_code(anonymous_client, code)).json()["code"] == "sign_in_code_invalid"


async def test_code_expires_after_15_minutes(anonymous_client, code, clock):
    clock.advance_time(minutes=15)

    assert (await verify_code(anonymous_client, code)).json()["code"] == "sign_in_code_invalid"


async def test_code_is_rejected_after_five_wrong_attempts(anonymous_client, code):
    wrong_code = "000001" if code == "000000" else "000000"
    for _ in range(5):
        await verify_code(anonymous_client, wrong_code)

    assert (await verify_code(anonymous_client, code)).json()["code"] == "sign_in_code_exhausted"


async def test_opening_the_link_does_not_consume_the_code(anonymous_client, code, mail_sender):
    link = re.search(r"http\S+", mail_sender.last_mail_by_recipient[EMAIL].text)[0]

    page = await anonymous_client.get(link)

    assert "haru://sign-in?" in page.text
    assert (await verify_code(anonymous_client, code)).status_code == 200


async def test_sign_out_revokes_only_that_session(create_client):
    phone, tablet = await create_client(EMAIL), await create_client(EMAIL)

    await phone.post("/auth/sign-out")

    assert (await phone.get("/account")).status_code == 401
    assert (await tablet.get("/account")).status_code == 200


async def test_unused_session_expires(client, clock):
    clock.advance_time(days=90)

    assert (await client.get("/account")).status_code == 401


async def test_refresh_extends_the_session(client, clock):
    clock.advance_time(days=89)
    await client.post("/auth/refresh")
    clock.advance_time(days=89)

    assert (await client.get("/account")).status_code == 200


async def test_token_with_a_wrong_signature_is_rejected(client):
    client.headers["Authorization"] = f"Bearer {client.token.rsplit('.', 1)[0]}.AAAA"

    assert (await client.get("/account")).status_code == 401
