import pytest

from boothlight.media_processing.video.overlay import build_plain_layout
from boothlight.media_processing.video.recording import probe_recording
from boothlight.media_processing.video.renderer import RenderJob, render_video
from boothlight.media_processing.video.timeline import SpeedRamp


@pytest.fixture
def render_clip(tmp_path):
    """Render the recording `content`, by default unchanged, and return the MP4's bytes."""

    def render_content(content, **job_fields):
        (tmp_path / "recording").write_bytes(content)
        recording = probe_recording(tmp_path / "recording")
        defaults = {
            "layout": build_plain_layout(recording.width, recording.height),
            "ramps": [SpeedRamp(0, 1)],
            "max_source_s": 120,
        }
        job = RenderJob(recording, **defaults | job_fields)
        render_video(job, tmp_path / "output.mp4", tmp_path / "poster.jpg")
        return (tmp_path / "output.mp4").read_bytes()

    return render_content
