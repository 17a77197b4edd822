// The real list, which Jest's views cannot measure: it is told a phone's sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = () => ({ x: 0, y: 0, width: 360, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: list,
    measureFirstChildLayout: list,
    measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 64 }),
  };
});

export const { FlashList } = jest.requireActual('@shopify/flash-list/dist/index');
