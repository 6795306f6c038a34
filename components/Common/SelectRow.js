import { useState } from 'react';
import ListRow from './ListRow';
import SelectSheet from './SelectSheet';

/** A row that opens a SelectSheet. `listOptions` runs only while the sheet is open. */
const SelectRow = ({ listOptions, value, onChange, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={rowProps.title}
          options={listOptions()}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectRow;
