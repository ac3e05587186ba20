// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {Clones} from "@openzeppelin/contracts/proxy/Clones.sol";

import {Account} from "./Account.sol";
import {AccountDeployer, Desk} from "./Desk.sol";
import {PriceOracle} from "./PriceOracle.sol";
import {Tokens} from "./Tokens.sol";

/// Deploys each account at an address that follows from its first passkey. It has no owner.
contract AccountFactory is AccountDeployer {
    address public immutable desk;
    address public immutable implementation;

    constructor(address operator, address cashToken, PriceOracle.Listing[] memory listings) {
        // The server derives the desk's address from its being the first contract created here.
        desk = address(new Desk(operator));
        implementation = address(new Account(desk, cashToken, new PriceOracle(cashToken, listings)));
    }

    /// Anyone may call this, and it does nothing if the account exists.
    function deployAccount(bytes32 x, bytes32 y) external returns (address account) {
        bytes32 salt = keccak256(abi.encode(x, y));
        account = Clones.predictDeterministicAddress(implementation, salt);
        if (account.code.length == 0) {
            Clones.cloneDeterministic(implementation, salt);
            Account(payable(account)).initialize(x, y);
        }
    }

    /// Lets the indexer and the reconciler read many accounts in one call.
    function getBalances(address token, address[] calldata accounts) external view returns (uint256[] memory balances) {
        balances = new uint256[](accounts.length);
        for (uint256 index = 0; index < accounts.length; index++) {
            balances[index] = Tokens.getBalance(token, accounts[index]);
        }
    }
}
