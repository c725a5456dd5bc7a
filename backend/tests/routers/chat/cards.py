"""Reads the reply out of the records of a chat response."""


def get_reply(records):
    return records["messages"][-1]


def get_card(records):
    return get_reply(records)["cards"][0]
