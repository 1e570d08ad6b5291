from django.core.checks import ERROR, run_checks


def test_system_checks_report_no_error():
    # pytest does not run them, and an error stops every management command.
    assert [message for message in run_checks() if message.is_serious(ERROR)] == []
