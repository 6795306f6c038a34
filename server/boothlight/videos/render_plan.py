"""Collects a capture's template, music and design into a job for the renderer."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.captures.schemas import RenderSettings
from boothlight.core.storage import resolve_media_path
from boothlight.designs.schemas import Composition
from boothlight.events.models import Event
from boothlight.events.video_settings import DEFAULT_TEMPLATE_ID, CatalogId, VideoSettings
from boothlight.media_processing.video.overlay import Layout, Slot, build_plain_layout
from boothlight.media_processing.video.planes import round_to_even
from boothlight.media_processing.video.recording import Recording
from boothlight.media_processing.video.renderer import Music, RenderJob
from boothlight.videos.built_ins import (
    BUILT_IN_SOUNDTRACKS,
    BUILT_IN_TEMPLATES,
    CLIP_MODES,
    get_soundtrack_path,
)
from boothlight.videos.models import Soundtrack
from boothlight.videos.queries import find_own_row, find_template
from boothlight.videos.speed_ramps import build_ramps

DEFAULT_TEMPLATE = BUILT_IN_TEMPLATES[DEFAULT_TEMPLATE_ID]


def get_render_settings(capture: Capture, event: Event) -> RenderSettings:
    """A recording that was recovered after a crash has no settings, and uses its event's."""
    if capture.render_settings:
        return RenderSettings.model_validate(capture.render_settings)
    settings = VideoSettings.model_validate(event.video_settings)
    if capture.mode == "v360":
        return RenderSettings(template_id=settings.spin_template_id, is_stabilized=True)
    soundtrack_ids = {
        "boomerang": settings.boomerang_soundtrack_id,
        "slowmo": settings.slowmo_soundtrack_id,
    }
    return RenderSettings(
        soundtrack_id=soundtrack_ids.get(capture.mode),
        is_stabilized=capture.mode in settings.stabilized_modes,
    )


@dataclass
class RenderPlanner:
    """Substitutes a default for each missing input, and records whether one may still arrive."""

    session: Session
    capture: Capture
    has_pending_inputs: bool = False

    def find_asset_path(self, asset_id: UUID) -> Path | None:
        asset = find_own_row(self.session, Asset, self.capture.account_id, asset_id)
        return resolve_media_path(asset.upload_path) if asset and asset.upload_path else None

    def find_layout(self, event: Event, settings: RenderSettings) -> Layout | None:
        is_spin = self.capture.mode == "v360"
        event_composition = event.video_composition if is_spin else event.single_photo_composition
        for candidate in filter(None, (settings.composition, event_composition)):
            composition = Composition.model_validate(candidate)
            background_path = self.find_asset_path(composition.background_asset_id)
            overlay_path = self.find_asset_path(composition.overlay_asset_id)
            if background_path and overlay_path:
                return Layout(
                    round_to_even(composition.width),
                    round_to_even(composition.height),
                    Slot(**composition.slots[0].model_dump(include=set(Slot.__annotations__))),
                    background_path,
                    overlay_path,
                )
            self.has_pending_inputs = True
        self.has_pending_inputs = True
        return None

    def find_music(self, soundtrack_id: CatalogId | None) -> tuple[Music | None, float | None]:
        """Return the music and its tempo."""
        if soundtrack_id is None:
            return None, None
        if built_in := BUILT_IN_SOUNDTRACKS.get(str(soundtrack_id)):
            return Music(get_soundtrack_path(str(soundtrack_id))), built_in.beats_per_minute
        row = find_own_row(self.session, Soundtrack, self.capture.account_id, soundtrack_id)
        if row and row.url and (path := self.find_asset_path(row.asset_id)):
            return Music(path, row.first_beat_s), row.beats_per_minute
        if row:
            self.has_pending_inputs = True
        return self.find_music(DEFAULT_TEMPLATE.soundtrack_id)

    def build_job(self, recording: Recording) -> RenderJob:
        event = self.session.get_one(Event, self.capture.event_id)
        mode = CLIP_MODES[self.capture.mode]
        settings = get_render_settings(self.capture, event)
        ramps, soundtrack_id = mode.speed_ramps, settings.soundtrack_id
        if not ramps:
            template = find_template(self.session, event.account_id, settings.template_id)
            template = template or DEFAULT_TEMPLATE
            ramps, soundtrack_id = template.speed_ramps, template.soundtrack_id
        music, beats_per_minute = self.find_music(soundtrack_id)
        layout = self.find_layout(event, settings)
        return RenderJob(
            recording=recording,
            layout=layout or build_plain_layout(recording.width, recording.height),
            ramps=build_ramps(ramps, recording.frame_rate),
            max_source_s=mode.max_source_s,
            beats_per_minute=beats_per_minute if mode.is_on_beat else None,
            music=music,
            has_recorded_audio=self.capture.mode == "video",
            is_stabilized=settings.is_stabilized,
        )
