from accounts.services import issue_token

USER_LIST_URL = "/admin/auth/user/"


def test_the_user_list_omits_learners(admin_client, admin_user):
    issue_token(email="mali@example.com")

    assert list(admin_client.get(USER_LIST_URL).context["cl"].result_list) == [admin_user]


def test_the_deletion_page_does_not_reveal_a_learners_token(admin_client):
    token = issue_token(email="mali@example.com")

    response = admin_client.get(f"{USER_LIST_URL}{token.user_id}/delete/", follow=True)

    assert token.key not in response.text
