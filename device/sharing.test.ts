import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares files with their type, and accepts a cancellation', async () => {
  await sharing.shareFiles(['file:///cache/releves.csv'], 'text/csv');

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/releves.csv'],
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareText('K7MQ2X')).rejects.toThrow('not_available');
});
