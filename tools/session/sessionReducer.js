export const INITIAL_SESSION = { isRestoring: true, profile: null, isExpired: false };

export const sessionReducer = (session, action) => {
  switch (action.type) {
    case 'restored':
    case 'signedIn':
      return { isRestoring: false, profile: action.profile, isExpired: false };
    case 'profileRefreshed':
      return session.profile?.user.id === action.profile.user.id
        ? { ...session, profile: action.profile }
        : session;
    // The profile stays, so that a running booth keeps its storage until it is closed.
    case 'expired':
      return session.profile && !session.isExpired ? { ...session, isExpired: true } : session;
    case 'signedOut':
      return { ...session, profile: null };
    case 'accountDeleted':
      return { ...session, profile: null, isExpired: false };
    default:
      throw new Error(`Unknown session action type=${action.type}.`);
  }
};
