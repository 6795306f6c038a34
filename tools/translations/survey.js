export default { en: {}, es: {}, fr: {}, de: {} };
