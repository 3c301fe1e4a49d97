import type { Phone } from '../harness/phone.tsx';

const PROMPT_ANSWERS = [
  ['A perfect Sunday', 'A slow breakfast.'],
  ['My simple pleasures', 'Fresh sheets.'],
  ['When it rains all day', 'I call my sister.'],
] as const;

export async function fillBasics(phone: Phone, { birthdate = '1995-06-15' } = {}) {
  await phone.typeText('First name', 'Maya');
  await phone.press('Birthdate');
  await phone.pickDate(birthdate);
  await phone.press('Woman');
}

export async function completeBasics(phone: Phone) {
  await fillBasics(phone);
  await phone.press('Next');
  const { items } = await phone.findDialog();
  await phone.pressDialogButton(items.at(-1)?.label ?? '');
}

/** Adds one gallery photo as photo `tileNumber`, and waits for its upload. */
export async function addGalleryPhoto(phone: Phone, tileNumber: number) {
  await phone.press(`Add photo ${tileNumber}`);
  await phone.pressMenuItem('Choose from gallery');
  await phone.findByLabelText(`Photo ${tileNumber}, In review`);
}

export async function completePhotos(phone: Phone) {
  await addGalleryPhoto(phone, 1);
  await addGalleryPhoto(phone, 2);
  await phone.press('Next');
}

export async function completeAbout(phone: Phone) {
  await phone.typeText('Bio', 'I love trekking and jazz.');
  for (const [index, [question, answer]] of PROMPT_ANSWERS.entries()) {
    await phone.press(`Prompt ${index + 1}`);
    await phone.press(question);
    await phone.typeText(`Answer ${index + 1}`, answer);
  }
  await phone.press('Next');
}

export async function openChapterEditor(phone: Phone, chapterName: string) {
  await phone.press('You');
  await phone.press('Edit profile');
  await phone.press(chapterName);
}
