from boothlight.core.schemas import CamelModel, EmailAddress, Name


class OperatorInvitation(CamelModel):
    name: Name
    email: EmailAddress
