import { createModalStore } from './modal-store';

test('returns to the mock from a sign-in that an emailed link opened a second time', () => {
  const modalStore = createModalStore();
  modalStore.open({ name: 'mock-exam', level: 5 });
  modalStore.open({ name: 'sign-in' });
  modalStore.open({ name: 'sign-in' });

  modalStore.close();

  expect(modalStore.getState().route).toEqual({ name: 'mock-exam', level: 5 });
});
