import { fonts } from './typography';

export const fontAssets = {
  [fonts.regular]: require('../../assets/fonts/OpenSauceOne-Regular.ttf'),
  [fonts.semibold]: require('../../assets/fonts/OpenSauceOne-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/OpenSauceOne-Bold.ttf'),
  [fonts.code]: require('../../assets/fonts/JetBrainsMonoNL-Regular.ttf'),
  [fonts.codeBold]: require('../../assets/fonts/JetBrainsMonoNL-Bold.ttf'),
};
