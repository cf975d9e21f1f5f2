/** Text at 200% as a phone draws it: the sizes that are already large grow less. */
export const LARGE_TEXT_CSS = `:root {
  font-size: 32px;
  --text-xl: 26px; --text-xl--line-height: 33px;
  --text-2xl: 36px; --text-2xl--line-height: 45px;
  --text-3xl: 39px; --text-3xl--line-height: 47px;
  --text-4xl: 55px; --text-4xl--line-height: 67px;
  --text-5xl: 64px; --text-5xl--line-height: 76px;
}`;
