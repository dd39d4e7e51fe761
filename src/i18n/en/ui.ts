export const ui = {
  clearSearch: 'Clear search',
  errorTitle: 'This could not be loaded',
  loading: 'Loading',
  removeFilter: 'Remove filter: {{label}}',
  required: 'Required',
  showLess: 'Show less',
  showMore: 'Show more',
};
