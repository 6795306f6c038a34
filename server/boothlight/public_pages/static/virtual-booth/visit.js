const REQUEST_TIMEOUT_MS = 60000;

// crypto.randomUUID() exists only over HTTPS, and uploads also work without it.
const generateVisitId = () =>
  [...crypto.getRandomValues(new Uint8Array(16))]
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');

/** The requests of one photo. Each is safe to repeat, and rejects with the server's `code`. */
export const createVisit = (photoBlob) => {
  const visitPath = `${location.pathname}/visits/${generateVisitId()}`;

  const sendRequest = async (action, options) => {
    const response = await fetch(`${visitPath}/${action}`, {
      method: 'POST',
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
      ...options,
    });
    if (!response.ok) {
      const { code, message } = (await response.json()).error;
      throw Object.assign(new Error(message), { code });
    }
  };

  const sendJson = (action, value) =>
    sendRequest(action, {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(value),
    });

  return {
    savePhoto: (formData) => {
      formData.set('file', photoBlob);
      return sendRequest('photo', { body: formData });
    },
    sendEmail: (email, hasConsent) => sendJson('email', { email, hasConsent }),
    sendAnswers: (answers) => sendJson('survey', { answers }),
  };
};
