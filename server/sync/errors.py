from config.api.errors import ApiError


class InvalidCursorError(ApiError):
    status_code = 400
    default_code = "invalid_cursor"
    default_detail = "The cursor is malformed, another business's or ahead of the server."
