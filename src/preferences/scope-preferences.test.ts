import {
  applyFetchedValues,
  applyLocalChange,
  applySavedValues,
  createScopePreferences,
} from './scope-preferences';

const initialRecord = createScopePreferences({ theme: 'light', accent: 'a1' });

test('a site that holds no values leaves the appearance as it is', () => {
  expect(applyFetchedValues(initialRecord, {}).appearance).toEqual(initialRecord.appearance);
});

test('a fetched value does not overwrite an unsaved change', () => {
  const record = applyLocalChange(initialRecord, { accent: 'a3' });

  expect(applyFetchedValues(record, { accent: 'a2' }).appearance.accent).toBe('a3');
});

test('a change made while a save is in flight stays unsaved', () => {
  const sentRecord = applyLocalChange(initialRecord, { accent: 'a2' });
  const record = applyLocalChange(sentRecord, { accent: 'a3' });

  const savedRecord = applySavedValues(record, sentRecord.appearance, sentRecord.appearance);

  expect(savedRecord).toMatchObject({ appearance: { accent: 'a3' }, unsavedFields: ['accent'] });
});
