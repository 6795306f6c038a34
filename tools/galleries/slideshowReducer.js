import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

// `queue` has capture ids in playing order. A capture moves to its end when it is shown.
export const INITIAL_SLIDESHOW_STATE = {
  queue: [],
  slideNumber: 0,
  currentId: null,
  previousId: null,
};

const showNextSlide = ({ queue: [nextId, ...laterIds], slideNumber, currentId }) =>
  nextId
    ? {
        queue: [...laterIds, nextId],
        slideNumber: currentId ? slideNumber + 1 : 0,
        currentId: nextId,
        previousId: currentId,
      }
    : INITIAL_SLIDESHOW_STATE;

export const slideshowReducer = (state, action) => {
  switch (action.type) {
    case 'capturesChanged': {
      const queue = [
        ...difference(action.ids, state.queue),
        ...intersection(state.queue, action.ids),
      ];
      const nextState = { ...state, queue };
      return queue.includes(state.currentId) ? nextState : showNextSlide(nextState);
    }
    case 'slideEnded':
      return action.slideNumber === state.slideNumber ? showNextSlide(state) : state;
    default:
      throw new Error(`Unknown slideshow action type=${action.type}.`);
  }
};
