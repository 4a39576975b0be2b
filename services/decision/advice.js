const NO_REFUND = 'Do not also refund: the money has already been taken, so you would pay twice.';

const BY_STATUS = {
  accepted: `Accept the dispute on your processor’s site too, or it may respond for you. ${NO_REFUND}`,
  fighting: `There is usually one submission, so gather everything first and send it a day early. ${NO_REFUND}`,
  submitted: 'Banks usually take 60 to 75 days. Record the result under Outcome when it comes.',
};

export const adviceForStatus = ({ status }) => BY_STATUS[status];
