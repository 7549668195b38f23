import { getLessonSummaries, getPapers, getVideos } from '@/catalog';
import { formatCount } from '@/domain/formatting';
import type { Plan } from '@/services/billing';

function countPremium(entries: { premium: boolean }[]): number {
  return entries.filter(entry => entry.premium).length;
}

/** What a subscription adds, counted from the catalogue. */
export function listBenefits(): { title: string; detail: string }[] {
  const lessons = [...getLessonSummaries('basics'), ...getLessonSummaries('algorithms')];
  const samplePapers = getPapers().filter(paper => paper.kind === 'sample');
  return [
    {
      title: formatCount(countPremium(lessons), 'more lesson'),
      detail: 'They still unlock in order',
    },
    {
      title: formatCount(countPremium(samplePapers), 'more GESP practice paper'),
      detail: 'Original papers, not CCF’s past papers',
    },
    {
      title: formatCount(countPremium(getVideos()), 'more video'),
      detail: 'Stream them, or download for offline',
    },
  ];
}

export function describeRenewal({ priceText, periodText, trialText }: Plan): string {
  const price = `${priceText} every ${periodText}`;
  const charge = trialText ? `${trialText}, then ${price}.` : `${price}, starting today.`;
  const deadline = trialText ? 'the trial ends or the plan renews' : 'it renews';
  return `${charge} Renews automatically until you cancel. Cancel in your store account at least 24 hours before ${deadline}.`;
}
