import { msg } from '../locales/messages';

/** Those that a parent can tick. The API speaks of them in words; the server stores their codes. */
export const commonConditions = {
  autism: msg('Autism'),
  adhd: msg('ADHD'),
  down_syndrome: msg('Down syndrome'),
  cerebral_palsy: msg('Cerebral palsy'),
  global_developmental_delay: msg('Global developmental delay'),
  learning_disability: msg('Learning disability'),
};
