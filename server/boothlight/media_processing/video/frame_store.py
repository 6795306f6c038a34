from pathlib import Path

import numpy as np

from boothlight.media_processing.video.planes import PLANE_SUBSAMPLING, Plane

MEMORY_LIMIT_BYTES = 220 * 1024 * 1024


class FrameStore:
    """Holds decoded frames until their last use. Those past the memory limit go to `directory`.

    Reversing 20 s of 1080p video keeps 1.9 GB of frames waiting.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.frames_in_memory: dict[int, list[Plane]] = {}

    def get_path(self, index: int) -> Path:
        return self.directory / f"{index}.npy"

    def add_frame(self, index: int, planes: list[Plane]) -> None:
        frame_bytes = sum(plane.nbytes for plane in planes)
        if len(self.frames_in_memory) * frame_bytes < MEMORY_LIMIT_BYTES:
            self.frames_in_memory[index] = planes
            return
        with self.get_path(index).open("wb") as file:
            for plane in planes:
                np.save(file, np.ascontiguousarray(plane))

    def get_frame(self, index: int) -> list[Plane]:
        if index in self.frames_in_memory:
            return self.frames_in_memory[index]
        with self.get_path(index).open("rb") as file:
            return [np.load(file) for _ in PLANE_SUBSAMPLING]

    def remove_frame(self, index: int) -> None:
        if self.frames_in_memory.pop(index, None) is None:
            self.get_path(index).unlink()
