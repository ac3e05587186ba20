// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {Ownable, Ownable2Step} from "@openzeppelin/contracts/access/Ownable2Step.sol";
import {IERC20} from "@openzeppelin/contracts/token/ERC20/IERC20.sol";

import {Tokens} from "./Tokens.sol";

interface AccountDeployer {
    function deployAccount(bytes32 x, bytes32 y) external returns (address);
}

/// Holds the operator's inventory and makes the operator's calls to accounts. Its owner is the operator's key.
contract Desk is Ownable2Step {
    AccountDeployer private immutable factory = AccountDeployer(msg.sender);
    mapping(bytes16 id => bool) private isRelayed;

    event Relayed(bytes16 indexed id, address indexed account, bool succeeded, bytes revertData);

    error AlreadyRelayed();

    constructor(address operator) Ownable(operator) {}

    receive() external payable {}

    /// Calls the account whose first passkey is (`x`, `y`), once per `id`, offering it `amount` of `token`.
    /// A call that the account refuses also consumes `id`, so every id has exactly one logged outcome.
    function relayCall(bytes16 id, bytes32 x, bytes32 y, address token, uint256 amount, bytes memory data)
        external
        onlyOwner
        returns (bool succeeded)
    {
        require(!isRelayed[id], AlreadyRelayed());
        isRelayed[id] = true;
        address account = factory.deployAccount(x, y);

        bytes memory revertData;
        if (token == Tokens.NATIVE) {
            (succeeded, revertData) = account.call{value: amount}(data);
        } else {
            _tryApprove(token, account, amount);
            (succeeded, revertData) = account.call(data);
            _tryApprove(token, account, 0);
        }
        emit Relayed(id, account, succeeded, revertData);
    }

    function withdrawInventory(address token, address to, uint256 amount) external onlyOwner {
        Tokens.sendTo(token, to, amount);
    }

    /// A paused token refuses approvals. That must fail the account's call, not the relay that logs it.
    function _tryApprove(address token, address spender, uint256 amount) private returns (bool succeeded) {
        (succeeded,) = token.call(abi.encodeCall(IERC20.approve, (spender, amount)));
    }
}
