import {answers, MAILS} from './support';

// Mending one of these fails its test, so that the list stays true.
const KNOWN_MISSES = {
  'a-24': ['merchant'],
  'b-14': ['expiresOn'],
  'b-22': ['merchant'],
  'c-15': ['merchant', 'kind'],
  'c-22': ['merchant'],
  'c-34': ['kind'],
  'c-39': ['merchant'],
  'd-16': ['merchant'],
  'd-17': ['kind'],
  'e-09': ['expiresOn'],
  'e-26': ['merchant'],
  'e-30': ['amount', 'currency', 'expiresOn', 'kind'],
  'e-31': ['amount', 'currency', 'expiresOn', 'kind'],
  'e-36': ['kind'],
};

describe('model-written, model-labelled mails', () => {
  it.each(MAILS)('reads $id as labelled, but for its known misses', mail => {
    const given = answers(mail.text, mail);
    const misses = Object.entries(mail.expect)
      .map(([field, label]) => ({field, label, answer: given[field]}))
      .filter(
        ({label, answer}) => label?.toLowerCase() !== answer?.toLowerCase(),
      );

    expect(misses).toMatchObject(
      (KNOWN_MISSES[mail.id] ?? []).map(field => ({field})),
    );
  });
});
