import pytest
from django.db import transaction

from accounts.revisions import notify_business_changed


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("is_rolled_back", "expected_count"), [(False, 1), (True, 0)])
def test_only_a_committed_change_is_published(
    business, published_messages, is_rolled_back, expected_count
):
    with transaction.atomic():
        notify_business_changed(business.id)
        transaction.set_rollback(is_rolled_back)

    assert len(published_messages) == expected_count
