export const labels = {
  title: 'Print or share QR',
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
