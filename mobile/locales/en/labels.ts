export const labels = {
  title: 'Print or share QR',
  several: { one: 'Print %{count} label', other: 'Print %{count} labels' },
  tooMany: 'One PDF holds at most %{max} tags. Select fewer, and print the rest afterwards.',
  language: 'Languages on the label',
  size: 'Size',
  sizes: {
    suited: 'To suit each item',
    luggage: 'Luggage tag',
    sticker: 'Sticker or small tag',
    keys: 'Keys or collar',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'One file, with each item’s name above its label',
  print: 'Print',
  share: 'Share %{format}',
  download: 'Download %{format}',
  pdf: 'One page with three sizes to cut out',
  png: 'One label, as a picture',
  note: 'Print at 100% scale. The label shows nothing about you, and keeps working when you edit the tag.',
  failed: 'This device could not open the label. Try again.',
  reach: {
    localhost:
      'A finder cannot open this tag. Its address, %{host}, works only on the computer that runs the server. Print it only as a trial.',
    lan: 'A finder cannot open this tag. Its address, %{host}, works only on your local network. Print it only as a trial.',
  },
};
