// `photoIndexes` selects the sample photos that suit the category. The first shows two people.
export const DESIGN_CATEGORIES = {
  wedding: { label: 'Wedding', photoIndexes: [3, 1, 7, 0] },
  birthday: { label: 'Birthday', photoIndexes: [6, 4, 2, 0] },
  corporate: { label: 'Corporate', photoIndexes: [3, 5, 7, 1] },
  holiday: { label: 'Holiday', photoIndexes: [3, 7, 1, 5] },
  graduation: { label: 'Graduation', photoIndexes: [6, 5, 1, 7] },
  baby: { label: 'Baby', photoIndexes: [3, 7, 5, 1] },
  cultural: { label: 'Cultural', photoIndexes: [6, 1, 5, 7] },
  nightlife: { label: 'Nightlife', photoIndexes: [6, 4, 5, 7] },
  minimal: { label: 'Minimal', photoIndexes: [6, 1, 7, 5] },
};
