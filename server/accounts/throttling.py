from datetime import timedelta

from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.errors import TooManyAttemptsError
from accounts.rate_limits import RateLimit, consume_rate_limit
from config.api.errors import document_errors


@document_errors(TooManyAttemptsError)
class SignInThrottle(BaseThrottle):
    """Limits requests per IP address. DRF's cache-based throttles do not count atomically."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        max_count = settings.SIGN_IN_REQUESTS_PER_MINUTE
        limit = RateLimit("sign_in_requests", {timedelta(minutes=1): max_count})
        consume_rate_limit(limit, self.get_ident(request))
        return True
