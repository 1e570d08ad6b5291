"""Settings for pytest."""

import secrets

from dev.settings import *

MARKETPLACE_API_KEY = "test-marketplace-key"
SIGN_IN_REQUESTS_PER_MINUTE = 60
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_EAGER_PROPAGATES = True
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"

# Race tests hold one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"] = False
DATABASES["default"]["TEST"] = {
    # With a fixed name, a second run would drop the database of one that is in progress.
    "NAME": f"lotbook_test_{secrets.token_hex(6)}",
    "CHARSET": "UTF8",
    "TEMPLATE": "template0",
}
