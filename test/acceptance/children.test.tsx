import { expect, test } from '@jest/globals';
import { childRoutes } from '../../src/types/children';
import { fill, network, openApp, openTab, press, school, screen, see } from '../phone';
import { untilStored } from '../phone/offline';
import { region } from '../phone/standIns/localize';
import { expectErrorBeside, expectTyped } from '../phone/steps';

const ari = { "Child's name": 'Ari', Day: '1', Month: '1', Year: '2021' };

const childrenOf = async (parent) => (await school.call(parent, childRoutes.children)).items;

async function openNewChild() {
  await openTab('Children');
  await press('Add a child');
}

test('1. Create a child', async () => {
  await openApp();
  await press('Create account');
  await fill({ 'Your name': 'Dana', Email: 'dana@example.com', Password: 'a long password' });
  await press('Create account');

  await openNewChild();
  await fill(ari);
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Ari' })).toHaveTextContent(/Age 6/);
  expect(screen.getByRole('tab', { name: 'Children' })).toBeSelected();
  await openTab('Upcoming');
  await see('No sessions yet');
  expect(screen.getByRole('button', { name: 'Find a therapist' })).toBeEnabled();
});

test('a date of birth stays the same when it is saved in other zones', async () => {
  const family = await school.family({ child: { dateOfBirth: '2020-03-01' } });

  for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    region.timeZone = timeZone;
    await openApp(family);
    await openTab('Children');
    await press('Ari');
    await fill({ 'Other conditions and notes': timeZone });
    expectTyped({ Day: '01', Month: '03', Year: '2020' });
    await press('Save');
    await screen.findByRole('tab', { name: 'Children' });

    expect(await childrenOf(family)).toMatchObject([
      { dateOfBirth: '2020-03-01', notes: timeZone },
    ]);
    // On a slow machine the form opens on the saved copy, and an older one would clash.
    await untilStored(timeZone);
  }
});

test('a child born today in Auckland is accepted while it is yesterday in UTC', async () => {
  region.timeZone = 'Pacific/Auckland';
  await school.setTime('2027-03-01T12:00:00Z');
  const parent = await school.parent();
  await openApp(parent);

  await openNewChild();
  await fill({ ...ari, Day: '2', Month: '3', Year: '2027' });
  await press('Save');

  await see(/Under 1/);
  expect(await childrenOf(parent)).toMatchObject([{ dateOfBirth: '2027-03-02' }]);
});

test('bad answers are explained beside their fields, and what was typed stays', async () => {
  const parent = await school.parent();
  await openApp(parent);
  await openNewChild();
  const typed = { ...ari, "Child's name": 'A'.repeat(61), Day: '31', Month: '2', 'Goal 1': 'Wave' };

  await fill(typed);
  await press('Save');
  await expectErrorBeside("Child's name", 'Use 60 characters or fewer.');
  await expectErrorBeside('Day', /Enter a real date/);
  expectTyped(typed);

  await fill({ ...ari, Year: '2001' });
  await press('Save');
  await expectErrorBeside('Year', 'Enter a date within the last 18 years.');
  expect(await childrenOf(parent)).toEqual([]);
});

test('a save whose reply is lost keeps the form, and saving again adds one child', async () => {
  const parent = await school.parent();
  await openApp(parent);
  await openNewChild();
  await fill(ari);
  network.fail('lostReply', { route: childRoutes.addChild, times: 1 });

  await press('Save');
  await see(/this may not be saved/);
  expectTyped(ari);
  await press('Save');

  await see(/Age 6/);
  expect(await childrenOf(parent)).toHaveLength(1);
});
