import { REQUEST_START, SPEAKER } from './grammar.ts';
import {
  matchAny,
  matchOptional,
  matchRepeated,
  matchSequence,
  matchToken,
  rejectNext,
  skipTokens,
  skipWords,
} from './pattern.ts';

const NUMBER = matchToken((token) => /^\d+k?$/.test(token));
const AMOUNT_WITH_SYMBOL = matchToken((token) => /^(?:[$£€₹]\d+k?|\d+[$£€₹])$/.test(token));

export const MONEY = matchSequence(
  matchRepeated(
    matchAny(
      NUMBER,
      `a, an, some, the, any, little, bit, of, few, couple, more, small, hundred, thousand,
      amazon, apple, google play`,
    ),
    4,
  ),
  matchAny(
    AMOUNT_WITH_SYMBOL,
    `money, cash, funds, loan, dollars, bucks, euros, pounds, quid, rupees, usd, bitcoin, btc,
    crypto, usdt, ethereum, giftcard, giftcards, gift/itunes/steam/prepaid card/cards`,
  ),
);

const SHARED_EXPENSE = matchSequence(
  skipWords(3),
  'half, share, bill, dinner, lunch, drinks, coffee, pizza, tickets',
);

const TRANSFER_REQUEST = matchAny(
  matchSequence(
    matchAny(REQUEST_START, 'so, please'),
    `send, wire, transfer, lend, loan, spare, deposit, venmo, paypal, cashapp, zelle,
    give/spot/buy me, help me with, help me out with`,
    matchOptional('me, us'),
    MONEY,
    rejectNext(SHARED_EXPENSE),
  ),
  matchSequence(
    REQUEST_START,
    'lend/loan/wire/transfer/cashapp/zelle me',
    NUMBER,
    rejectNext(matchAny(SHARED_EXPENSE, 'minutes')),
  ),
  matchSequence('can/could/may i borrow, i need to borrow', MONEY),
  matchSequence(
    SPEAKER,
    matchOptional('urgently, desperately'),
    'need',
    MONEY,
    skipTokens(10),
    `urgently, from you, can/could you help/send, please, asap, emergency, hospital, surgery,
    customs, visa`,
  ),
  matchSequence(
    'send, pay, transfer, wire',
    skipWords(5),
    `western union, moneygram, my wallet address, my/this bitcoin/btc/crypto wallet/address,
    to my bank account`,
  ),
);

const BILL_REQUEST = matchSequence(
  REQUEST_START,
  'pay, pay for, cover, help pay/cover/with, help me pay/cover/with, help me pay for',
  matchAny(
    'the customs/clearance/release/visa/transfer fee/fees',
    matchSequence(
      'my',
      skipWords(2),
      'bail, bill, bills, debt, fee, fees, flight, rent, surgery, tuition, visa, plane ticket',
    ),
  ),
);

const CREDENTIAL_REQUEST = matchSequence(
  matchAny(matchSequence(REQUEST_START, 'send/give/tell/text me, share'), 'i need, what is/are'),
  'your, the',
  `bank/banking/card details/login/password/number/account, credit/debit card number/details,
  social security number, ssn, cvv, verification code, seed phrase`,
);

const INVESTMENT_PITCH = matchAny(
  'double/triple your money/investment/bitcoin/savings, guaranteed profit/profits/returns',
  matchSequence(
    matchAny(REQUEST_START, 'teach/show you how to, teach you to, help you'),
    'invest, trade, deposit',
    skipWords(4),
    'bitcoin, crypto, forex, usdt, platform, with me',
  ),
);

export const MONEY_REQUEST = matchAny(
  TRANSFER_REQUEST,
  BILL_REQUEST,
  CREDENTIAL_REQUEST,
  INVESTMENT_PITCH,
);

/** Also how members settle a shared bill. */
export const PAYMENT_HINT = matchSequence(
  REQUEST_START,
  'send, transfer, put',
  skipWords(2),
  'to/on/in my cashapp/cash/venmo/paypal/zelle/revolut/wallet/account',
);
