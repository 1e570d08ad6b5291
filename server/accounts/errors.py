from config.api.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 401
    default_code = "invalid_code"
    default_detail = "The code is wrong, expired or already used."


class BusinessInactiveError(ApiError):
    status_code = 403
    default_code = "business_inactive"
    default_detail = "The business is not active."


class OwnerRequiredError(ApiError):
    status_code = 403
    default_code = "owner_required"
    default_detail = "Only an owner can add or remove other members."


class AccountNotFoundError(ApiError):
    status_code = 404
    default_code = "account_not_found"
    default_detail = "No member has this e-mail address. The code stays valid for an application."


class AccountExistsError(ApiError):
    status_code = 409
    default_code = "account_exists"
    default_detail = "This e-mail address already belongs to a business."


class LastOwnerError(ApiError):
    status_code = 409
    default_code = "last_owner"
    default_detail = "A business must keep at least one owner."


class DuplicateRegistrationError(ApiError):
    status_code = 409
    default_code = "duplicate_registration"
    default_detail = "Another active or suspended business has this registration number."


class TooManyAttemptsError(ApiError):
    status_code = 429
    default_code = "too_many_attempts"
    default_detail = "A rate limit was reached."
    retry_after_seconds = 1

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds


class MailUnavailableError(ApiError):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = "The SMTP server did not accept the mail."
