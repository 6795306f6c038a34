export default {
  en: {
    paused: {
      title: 'Back in a moment',
      message: 'The booth is taking a short break.',
    },
    storage_full: {
      title: 'The booth needs a breather',
      message: 'Every photo so far is safe. Please let the host know.',
    },
    camera_unavailable: {
      title: 'Waking the camera…',
      message: 'If this takes a while, please let the host know.',
    },
    outside_hours: {
      title: 'See you soon',
      message: 'The booth opens at {{time}}.',
    },
    finished: {
      title: 'That’s a wrap!',
      message: 'Thanks for all the smiles.',
    },
  },
  es: {
    paused: {
      title: 'Volvemos enseguida',
      message: 'El fotomatón se toma un breve descanso.',
    },
    storage_full: {
      title: 'El fotomatón necesita un respiro',
      message: 'Todas las fotos están a salvo. Avisa a la organización, por favor.',
    },
    camera_unavailable: {
      title: 'Activando la cámara…',
      message: 'Si tarda mucho, avisa a la organización.',
    },
    outside_hours: {
      title: 'Hasta pronto',
      message: 'Hora de apertura: {{time}}.',
    },
    finished: {
      title: '¡Eso es todo!',
      message: 'Gracias por tantas sonrisas.',
    },
  },
  fr: {
    paused: {
      title: 'De retour dans un instant',
      message: 'La borne fait une petite pause.',
    },
    storage_full: {
      title: 'La borne a besoin d’une pause',
      message: 'Toutes les photos sont en sécurité. Merci de prévenir l’organisateur.',
    },
    camera_unavailable: {
      title: 'L’appareil photo se réveille…',
      message: 'Si cela dure, merci de prévenir l’organisateur.',
    },
    outside_hours: {
      title: 'À bientôt',
      message: 'La borne ouvre à {{time}}.',
    },
    finished: {
      title: 'C’est fini !',
      message: 'Merci pour tous ces sourires.',
    },
  },
  de: {
    paused: {
      title: 'Gleich geht’s weiter',
      message: 'Die Fotobox macht eine kurze Pause.',
    },
    storage_full: {
      title: 'Die Fotobox braucht eine Pause',
      message: 'Alle bisherigen Fotos sind sicher. Bitte sag den Gastgebern Bescheid.',
    },
    camera_unavailable: {
      title: 'Die Kamera wacht auf…',
      message: 'Wenn es länger dauert, sag bitte den Gastgebern Bescheid.',
    },
    outside_hours: {
      title: 'Bis bald',
      message: 'Die Fotobox öffnet um {{time}} Uhr.',
    },
    finished: {
      title: 'Das war’s!',
      message: 'Danke für jedes Lächeln.',
    },
  },
};
