import { fireEvent, render, screen } from '@testing-library/react-native';
import { DataTable } from '../../src/components/spreadsheets/DataTable';

const VISIBLE_WIDTH = 100;
const CONTENT_WIDTH = 300;

function renderScrolledTable(offset: number) {
  const columns = ['Part number', 'Description', 'Price'].map(label => ({ label }));
  render(<DataTable label="Parts" columns={columns} rows={[]} />);
  const table = screen.getByLabelText('Parts');
  fireEvent(table, 'layout', { nativeEvent: { layout: { width: VISIBLE_WIDTH } } });
  fireEvent.scroll(table, {
    nativeEvent: {
      contentOffset: { x: offset },
      contentSize: { width: CONTENT_WIDTH },
      layoutMeasurement: { width: VISIBLE_WIDTH },
    },
  });
}

test.each([
  [0, 'Previous columns'],
  [CONTENT_WIDTH - VISIBLE_WIDTH, 'Next columns'],
])('disables only the button that cannot scroll from offset %i', (offset, name) => {
  renderScrolledTable(offset);

  expect(screen.getByRole('button', { disabled: true })).toHaveAccessibleName(name);
});
