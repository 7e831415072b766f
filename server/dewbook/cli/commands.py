"""Helpers that the command groups use to declare their commands."""

from __future__ import annotations

from argparse import ArgumentParser, Namespace, _SubParsersAction
from collections.abc import Callable
from typing import TypeAlias

from dewbook.core.resources import Resources

Subparsers: TypeAlias = "_SubParsersAction[ArgumentParser]"
# Raises `ApiError` or Pydantic's `ValidationError` to exit with a message and status 1.
CommandHandler = Callable[[Namespace, Resources], None]


def add_group(groups: Subparsers, name: str, description: str) -> Subparsers:
    return groups.add_parser(name, help=description).add_subparsers(required=True)


def add_command(group: Subparsers, name: str, handler: CommandHandler) -> ArgumentParser:
    """The docstring of `handler` is the command's help text."""
    parser = group.add_parser(name, help=handler.__doc__, description=handler.__doc__)
    parser.set_defaults(handler=handler)
    return parser
