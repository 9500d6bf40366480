"""Parsers that turn operators' files into typed records. Nothing here touches the database."""
