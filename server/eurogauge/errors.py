"""Expected failures. `error_handlers` maps each one to an HTTP status."""


class EurogaugeError(Exception):
    """The message is sent to the client as the response's `detail`."""


class InvalidInputError(EurogaugeError):
    """A request parameter is invalid. The message names the parameter and its value."""


class NoDataError(EurogaugeError):
    """The request is valid, but nothing matches it."""


class UnavailableError(EurogaugeError):
    """The ECB failed, sent a malformed message or did not answer in time."""


class UpstreamTimeoutError(UnavailableError):
    """The ECB answered 504, or a request to it was abandoned at its timeout."""


class RejectedRequestError(EurogaugeError):
    """The ECB answered 400, which it does for a key with the wrong number of segments."""


class ResponseTooLargeError(EurogaugeError):
    """The ECB's response exceeds the size cap of the request."""
