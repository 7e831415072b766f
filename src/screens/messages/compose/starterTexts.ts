export interface StarterText {
  label: string;
  subject: string;
  /** Fits one SMS segment with a typical name and signature. */
  body: string;
}

export const STARTER_TEXTS: StarterText[] = [
  {
    label: 'New arrivals',
    subject: 'New shades are in, {firstName}',
    body: "Hi {firstName}, the new shades are here and I thought of you. Reply and I'll set a sample aside!",
  },
  {
    label: 'Time to reorder',
    subject: 'Running low on anything?',
    body: "Hi {firstName}, I'm placing an order this week. Running low on anything? Reply and I'll add it.",
  },
  {
    label: 'Party invitation',
    subject: "{firstName}, you're invited",
    body: "Hi {firstName}, I'm hosting a pampering party and would love you to come. Reply for the details!",
  },
  {
    label: 'Thank you',
    subject: 'Thank you, {firstName}',
    body: "Hi {firstName}, thank you for shopping with me. I'm always here if you have a question.",
  },
];
