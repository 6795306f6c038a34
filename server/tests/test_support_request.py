def test_support_address_receives_the_message_and_can_reply(operator, inbox, run_tasks):
    operator.create_record("supportRequest", subject="Printer", message="It is blinking red.")

    run_tasks()

    [message] = inbox.messages
    assert (message["To"], message["Reply-To"]) == ("support@boothlight.example", operator.email)
    assert "It is blinking red." in message.get_body(["plain"]).get_content()
