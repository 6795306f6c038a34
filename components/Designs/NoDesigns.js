import isEmpty from 'lodash/isEmpty';
import EmptyState from '../Common/EmptyState';

const NoDesigns = ({ search, where, onCreate }) =>
  search ? (
    <EmptyState
      icon="search-outline"
      title="No designs match"
      message="Try an occasion or a style, such as wedding, floral or retro."
    />
  ) : (
    <EmptyState
      icon="color-palette-outline"
      title={isEmpty(where) ? 'Make it your own' : 'None of your designs fit'}
      message="Customize any design, start from blank or import artwork, and it appears here."
      actionTitle="Create a design"
      onAction={onCreate}
    />
  );

export default NoDesigns;
