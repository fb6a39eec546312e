from dataclasses import dataclass
from functools import cached_property
from importlib import import_module
from pathlib import Path
from typing import Any

import orjson
from rest_framework.serializers import Serializer


@dataclass(frozen=True)
class Tool:
    """An AI tool: the directory `evenbill/tools/<id>`.

    It holds `prompt.md`, `sample.json`, and `serializers.py` with an `InputSerializer` and an
    `OutputSerializer`.
    """

    id: str

    @property
    def directory(self) -> Path:
        return Path(__file__).parent / self.id

    @cached_property
    def input_serializer(self) -> type[Serializer[Any]]:
        return self._import_serializer("InputSerializer")

    @cached_property
    def output_serializer(self) -> type[Serializer[Any]]:
        return self._import_serializer("OutputSerializer")

    def read_prompt(self) -> str:
        return (self.directory / "prompt.md").read_text(encoding="utf-8")

    def read_sample_request(self) -> dict[str, Any]:
        """Return `sample.json` as a `POST /v1/runs` body."""
        return {"tool": self.id, **orjson.loads((self.directory / "sample.json").read_bytes())}

    def _import_serializer(self, class_name: str) -> type[Serializer[Any]]:
        module = import_module(f"{__package__}.{self.id}.serializers")
        serializer_class: type[Serializer[Any]] = getattr(module, class_name)
        return serializer_class
