import {fireEvent, screen} from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseFromRowMenu(rowName: RegExp, itemName: string) {
  await fireEvent(await screen.findByRole('button', {name: rowName}), 'longPress');
  await pressControl(itemName);
}
