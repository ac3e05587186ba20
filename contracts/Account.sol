// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {ReentrancyGuard} from "@openzeppelin/contracts/utils/ReentrancyGuard.sol";

import {CardAllowance} from "./CardAllowance.sol";
import {PasskeyOwned} from "./PasskeyOwned.sol";
import {PriceOracle} from "./PriceOracle.sol";
import {Tokens} from "./Tokens.sol";

/// One user's money. It has no admin and cannot be upgraded.
///
/// A signed action runs at once when the desk relays it. Anyone else sends the same call twice:
/// the first gives notice, and the second, an hour later, runs it.
contract Account is PasskeyOwned, CardAllowance, ReentrancyGuard {
    bytes32 private constant WITHDRAW_TYPE_HASH =
        keccak256("Withdraw(address token,address to,uint256 amount,uint256 fee,bytes32 nonce,uint256 deadline)");
    bytes32 private constant SWAP_TYPE_HASH = keccak256(
        "Swap(address sellToken,address buyToken,uint256 sellAmount,uint256 minBuyAmount,uint256 fee,bytes32 nonce,uint256 deadline)"
    );
    bytes32 private constant ADD_PASSKEY_TYPE_HASH =
        keccak256("AddPasskey(bytes32 x,bytes32 y,bytes32 nonce,uint256 deadline)");
    bytes32 private constant REMOVE_PASSKEY_TYPE_HASH =
        keccak256("RemovePasskey(bytes32 x,bytes32 y,bytes32 nonce,uint256 deadline)");
    bytes32 private constant SET_CARD_TERMS_TYPE_HASH = keccak256(
        "SetCardTerms(uint256 dailyLimit,uint256 monthlyLimit,address[] autoSellTokens,bytes32 nonce,uint256 deadline)"
    );

    /// A withdrawal of this amount takes whatever is there, so a collection during the notice cannot make it fail.
    uint256 private constant WHOLE_BALANCE = type(uint256).max;

    address private immutable factory = msg.sender;
    address public immutable cashToken;
    PriceOracle public immutable oracle;

    event Withdrawn(bytes32 indexed nonce, address caller, address token, address to, uint256 amount, uint256 fee);
    event Swapped(bytes32 indexed nonce, address sellToken, address buyToken, uint256 paid, uint256 received);
    event PasskeyAdded(bytes32 indexed nonce, address caller, bytes32 x, bytes32 y);
    event PasskeyRemoved(bytes32 indexed nonce, address caller, bytes32 x, bytes32 y);
    event CardTermsSet(
        bytes32 indexed nonce, address caller, uint256 dailyLimit, uint256 monthlyLimit, address[] autoSellTokens
    );
    event CashCollected(uint256 amount);
    event CashPaid(uint256 amount);
    event AutoSold(address token, uint256 amount, uint256 proceeds);

    error InvalidRecipient();
    error InvalidPair();

    constructor(address desk_, address cashToken_, PriceOracle oracle_) PasskeyOwned(desk_) {
        cashToken = cashToken_;
        oracle = oracle_;
    }

    receive() external payable {}

    /// The factory calls this once, in the transaction that deploys the clone.
    function initialize(bytes32 x, bytes32 y) external {
        require(msg.sender == factory, CallerNotAllowed());
        _addPasskey(x, y);
    }

    // Actions that a passkey signs.

    function withdraw(address token, address to, uint256 amount, uint256 fee, Authorization calldata authorization)
        external
        nonReentrant
    {
        require(to != address(0) && to != address(this), InvalidRecipient());
        if (!_authorizeAction(abi.encode(WITHDRAW_TYPE_HASH, token, to, amount, fee), authorization)) return;

        if (amount == WHOLE_BALANCE) amount = Tokens.getBalance(token, address(this)) - fee;
        emit Withdrawn(authorization.nonce, msg.sender, token, to, amount, fee);
        Tokens.sendTo(token, desk, fee);
        Tokens.sendTo(token, to, amount);
    }

    /// The desk is the counterparty, so nobody else can run a swap. `fee` is in cash.
    function swap(
        address sellToken,
        address buyToken,
        uint256 sellAmount,
        uint256 minBuyAmount,
        uint256 fee,
        uint256 buyAmount,
        Authorization calldata authorization
    ) external payable nonReentrant onlyDesk {
        require((sellToken == cashToken) != (buyToken == cashToken), InvalidPair());
        require(buyAmount >= minBuyAmount, PriceOutOfBounds());
        bytes memory encodedAction = abi.encode(SWAP_TYPE_HASH, sellToken, buyToken, sellAmount, minBuyAmount, fee);
        if (!_authorizeAction(encodedAction, authorization)) return;

        if (sellToken == cashToken) sellAmount += fee;
        else buyAmount -= fee;
        emit Swapped(authorization.nonce, sellToken, buyToken, sellAmount, buyAmount);
        Tokens.receiveFromCaller(buyToken, buyAmount);
        Tokens.sendTo(sellToken, desk, sellAmount);
    }

    function addPasskey(bytes32 x, bytes32 y, Authorization calldata authorization) external nonReentrant {
        if (!_authorizeAction(abi.encode(ADD_PASSKEY_TYPE_HASH, x, y), authorization)) return;
        _addPasskey(x, y);
        emit PasskeyAdded(authorization.nonce, msg.sender, x, y);
    }

    function removePasskey(bytes32 x, bytes32 y, Authorization calldata authorization) external nonReentrant {
        if (!_authorizeAction(abi.encode(REMOVE_PASSKEY_TYPE_HASH, x, y), authorization)) return;
        _removePasskey(x, y);
        emit PasskeyRemoved(authorization.nonce, msg.sender, x, y);
    }

    /// `monthlyLimit` is part of the signed terms, but only the server enforces it.
    function setCardTerms(
        uint256 newDailyLimit,
        uint256 monthlyLimit,
        address[] calldata tokens,
        Authorization calldata authorization
    ) external nonReentrant {
        bytes memory encodedAction =
            abi.encode(SET_CARD_TERMS_TYPE_HASH, newDailyLimit, monthlyLimit, keccak256(abi.encodePacked(tokens)));
        if (!_authorizeAction(encodedAction, authorization)) return;
        _setCardTerms(newDailyLimit, tokens);
        emit CardTermsSet(authorization.nonce, msg.sender, newDailyLimit, monthlyLimit, tokens);
    }

    // Settlement, which needs no signature and stays within the signed card terms.

    function collectCash(uint256 amount) external nonReentrant onlyDesk {
        _recordCollection(amount);
        emit CashCollected(amount);
        Tokens.sendTo(cashToken, desk, amount);
    }

    function payCash(uint256 amount) external nonReentrant onlyDesk {
        _recordPayment(amount);
        emit CashPaid(amount);
        Tokens.receiveFromCaller(cashToken, amount);
    }

    function autoSell(address token, uint256 amount, uint256 proceeds) external nonReentrant onlyDesk {
        _recordSale(token, oracle.getCashValue(token, amount), proceeds);
        emit AutoSold(token, amount, proceeds);
        Tokens.receiveFromCaller(cashToken, proceeds);
        Tokens.sendTo(token, desk, amount);
    }
}
