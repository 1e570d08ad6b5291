from django.contrib.messages import get_messages

from marketplace.admin.formatting import get_admin_url


def get_action_url(instance, slug):
    return get_admin_url(instance).replace("/change/", f"/{slug}/")


def submit_action(client, instance, slug, **data):
    return client.post(get_action_url(instance, slug), data)


def get_form_errors(response):
    return response.context["form"].errors.as_text()


def get_message(response):
    [message] = get_messages(response.wsgi_request)
    return str(message)


def reload_record(instance):
    return type(instance).objects.get(pk=instance.pk)


def list_rows(client, url, **query):
    return list(client.get(url, query).context["cl"].result_list)
