// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {IERC20} from "@openzeppelin/contracts/token/ERC20/IERC20.sol";
import {SafeERC20} from "@openzeppelin/contracts/token/ERC20/utils/SafeERC20.sol";

/// Treats the native coin and ERC-20 tokens alike.
library Tokens {
    address internal constant NATIVE = address(0);

    /// Enough for a smart wallet to accept a payment, and a bound on the relayer's gas that a recipient can burn.
    uint256 private constant NATIVE_TRANSFER_GAS = 100_000;

    error NativeTransferFailed();
    error WrongNativeAmount();

    function getBalance(address token, address holder) internal view returns (uint256) {
        return token == NATIVE ? holder.balance : IERC20(token).balanceOf(holder);
    }

    function sendTo(address token, address recipient, uint256 amount) internal {
        if (amount == 0) return;
        if (token == NATIVE) {
            (bool succeeded,) = recipient.call{value: amount, gas: NATIVE_TRANSFER_GAS}("");
            require(succeeded, NativeTransferFailed());
        } else {
            SafeERC20.safeTransfer(IERC20(token), recipient, amount);
        }
    }

    function receiveFromCaller(address token, uint256 amount) internal {
        require(msg.value == (token == NATIVE ? amount : 0), WrongNativeAmount());
        if (token != NATIVE && amount != 0) {
            SafeERC20.safeTransferFrom(IERC20(token), msg.sender, address(this), amount);
        }
    }
}
