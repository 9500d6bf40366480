"""Notification text and its delivery to a push gateway."""
