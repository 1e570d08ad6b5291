import re
from datetime import timedelta
from smtplib import SMTPDataError

import pytest
from django.core.mail import EmailMessage

from accounts.models import BusinessStatus, OutboxMail, SignInCode
from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import create_token_client, get_error, verify_code

pytestmark = pytest.mark.django_db

EMAIL = "sales@dealer.example"


@pytest.fixture
def member(business):
    return MemberFactory(business=business, email=EMAIL)


@pytest.fixture
def fixed_codes(monkeypatch):
    """Make the next two codes 123456 and 000042."""
    codes = iter([123456, 42])
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: next(codes))


@pytest.mark.parametrize("email", [EMAIL, "unknown@dealer.example"])
def test_code_is_mailed_to_known_and_unknown_addresses(member, anonymous_client, mailoutbox, email):
    response = anonymous_client.post("/auth/code", {"email": email})

    [mail] = mailoutbox
    assert response.status_code == 204
    assert mail.to == [email]
    assert re.fullmatch(r"\d{6} is your Lotbook code", mail.subject)


def test_code_keeps_leading_zeros(fixed_codes, request_code):
    request_code(EMAIL)

    assert request_code(EMAIL) == "000042"


def test_code_is_not_stored_in_plain_text(fixed_codes, request_code):
    code = request_code(EMAIL)

    assert code not in SignInCode.objects.get().code_hash
    assert not OutboxMail.objects.exists()


def test_code_hash_depends_on_secret_key(member, request_code, settings):
    code = request_code(EMAIL)
    settings.SECRET_KEY = "another-secret-key"

    assert get_error(verify_code(EMAIL, code)) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [
        ("", "blank"),
        ("\u200b", "blank"),
        (None, "null"),
        (5, "invalid"),
        ("sales", "invalid"),
        ("sales @dealer.example", "invalid"),
        ("a@dealer.example, b@dealer.example", "invalid"),
        ("a@dealer.example\r\nBcc: b@dealer.example", "invalid"),
        ('"sales"@dealer.example', "invalid"),
        ("=?utf-8?q?sales?=@dealer.example", "invalid"),
        ("sales@车行.example", "invalid"),
        ("a" * 250 + "@dealer.example", "max_length"),
    ],
)
def test_invalid_address_is_rejected(anonymous_client, email, expected_code):
    response = anonymous_client.post("/auth/code", {"email": email})

    assert get_error(response) == (400, "validation_error")
    assert response.json()["errors"] == {"email": [expected_code]}


def test_smtp_failure_returns_mail_unavailable(anonymous_client, smtp_outage):
    with smtp_outage:
        response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")


def test_smtp_failure_keeps_previous_code(member, anonymous_client, request_code, smtp_outage):
    code = request_code(EMAIL)

    with smtp_outage:
        anonymous_client.post("/auth/code", {"email": EMAIL})

    assert verify_code(EMAIL, code).status_code == 200


def test_smtp_error_is_logged_without_the_code(anonymous_client, monkeypatch, caplog):
    def refuse_message(message):
        raise SMTPDataError(550, f"Refused: {message.subject}")

    monkeypatch.setattr(EmailMessage, "send", refuse_message)

    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert "Refused: [code] is your Lotbook code" in caplog.text


def test_right_code_returns_a_session(member, request_code):
    session = verify_code(EMAIL, request_code(EMAIL)).json()

    assert session["member"]["id"] == str(member.id)
    assert create_token_client(session["token"]).get("/business").json() == session["business"]


@pytest.mark.parametrize("status", BusinessStatus.values)
def test_member_signs_in_whatever_the_business_status(request_code, status):
    MemberFactory(email=EMAIL, business__status=status)

    response = verify_code(EMAIL, request_code(EMAIL))

    assert response.json()["business"]["status"] == status


@pytest.mark.parametrize(
    "typed_email",
    [
        "Sales@Dealer.example",
        " sales@dealer.example\n",
        "ｓａｌｅｓ＠dealer。example",
        "\u202asales@dealer.example\u202c",
    ],
)
def test_address_is_normalized(member, request_code, typed_email):
    response = verify_code(EMAIL, request_code(typed_email))

    assert response.json()["member"]["id"] == str(member.id)


@pytest.mark.parametrize("typed_code", ["123 456", " 123456\n", "123-456", "１２３４５６"])
def test_code_is_normalized(member, fixed_codes, request_code, typed_code):
    request_code(EMAIL)

    assert verify_code(EMAIL, typed_code).status_code == 200


@pytest.mark.parametrize("wrong_code", ["123457", "12345", "1234567", "abcdef"])
def test_wrong_code_is_invalid(member, fixed_codes, request_code, wrong_code):
    request_code(EMAIL)

    assert get_error(verify_code(EMAIL, wrong_code)) == (401, "invalid_code")


def test_code_of_another_address_is_invalid(member, request_code):
    code = request_code("other@dealer.example")

    assert get_error(verify_code(EMAIL, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(member, request_code, clock, age_seconds, expected_status):
    code = request_code(EMAIL)
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(EMAIL, code).status_code == expected_status


def test_code_works_once(member, request_code):
    code = request_code(EMAIL)
    verify_code(EMAIL, code)

    assert get_error(verify_code(EMAIL, code)) == (401, "invalid_code")


def test_new_code_replaces_the_old_one(member, fixed_codes, request_code):
    old_code = request_code(EMAIL)

    new_code = request_code(EMAIL)

    assert verify_code(EMAIL, old_code).status_code == 401
    assert verify_code(EMAIL, new_code).status_code == 200


def test_right_code_without_a_member_returns_account_not_found(request_code):
    assert get_error(verify_code(EMAIL, request_code(EMAIL))) == (404, "account_not_found")


def test_wrong_code_does_not_reveal_that_an_address_is_unknown():
    assert get_error(verify_code(EMAIL, "123456")) == (401, "invalid_code")


def test_revoked_token_does_not_prevent_requesting_a_code():
    response = create_token_client("revoked").post("/auth/code", {"email": EMAIL})

    assert response.status_code == 204
